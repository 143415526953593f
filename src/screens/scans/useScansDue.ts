export const useScansDue = (_teamId: string): number => 0;
