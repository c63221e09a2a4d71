export function useMyUnfinishedTaskCount(): number {
    return 0;
}
