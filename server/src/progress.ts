export type ReportProgress = (label: string, completed: number, total: number) => void;
