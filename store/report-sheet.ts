import type { ReportInput, ReportTarget } from '@tarima/contract';
import { create } from 'zustand';

interface ReportSheetState {
  isOpen: boolean;
  target: Omit<ReportInput, 'reason'> | null;
}

export const useReportSheet = create<ReportSheetState>(() => ({ isOpen: false, target: null }));

/** The sheet is mounted once, so that list cells need none of their own. */
export function openReportSheet(target_type: ReportTarget, target_id: string): void {
  useReportSheet.setState({ isOpen: true, target: { target_type, target_id } });
}

export function closeReportSheet(): void {
  useReportSheet.setState({ isOpen: false });
}
