// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a chunk under Android's limit of 2 MB per value.
export const MAX_CHUNK_LENGTH = 500_000;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Splits text into storable values without separating a surrogate pair. */
export function splitIntoChunks(text: string): string[] {
    const chunks: string[] = [];
    let startIndex = 0;
    while (startIndex < text.length) {
        let endIndex = startIndex + MAX_CHUNK_LENGTH;
        if (TRAILING_HIGH_SURROGATE.test(text.charAt(endIndex - 1))) endIndex += 1;
        chunks.push(text.slice(startIndex, endIndex));
        startIndex = endIndex;
    }
    return chunks;
}
