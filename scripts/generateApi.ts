/** Generates the app's API types and input limits from server/openapi.yaml. */
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

interface StringSchema {
    minLength?: number;
    maxLength?: number;
}

const HEADER = '// Generated from server/openapi.yaml by `npm run generate`. Do not edit.\n';

function generateTextLimits(schemas: Record<string, StringSchema>): string {
    const entries = Object.entries(schemas)
        .filter(([, schema]) => schema.maxLength !== undefined)
        .map(
            ([name, { minLength = 0, maxLength }]) =>
                `    ${name}: { minLength: ${minLength}, maxLength: ${maxLength} },\n`,
        );
    return `export const TEXT_LIMITS = {\n${entries.join('')}} as const;\n`;
}

async function generateApi(): Promise<void> {
    const source = readFileSync('server/openapi.yaml', 'utf8');
    const types = await openapiTS(source, {
        rootTypes: true,
        rootTypesNoSchemaPrefix: true,
        defaultNonNullable: false,
    });
    writeFileSync('src/api/schema.d.ts', HEADER + astToString(types));
    writeFileSync('src/api/textLimits.gen.ts', HEADER + generateTextLimits(parse(source).components.schemas));
}

void generateApi();
