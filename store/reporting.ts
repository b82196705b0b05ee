import type { ReportInput, ReportTarget } from '@tarima/contract';
import { create } from 'zustand';

interface Reporting {
  isOpen: boolean;
  target: Omit<ReportInput, 'reason'> | null;
}

export const useReporting = create<Reporting>(() => ({ isOpen: false, target: null }));

/** Opens the one report sheet, from wherever the target is shown. */
export function startReport(target_type: ReportTarget, target_id: string): void {
  useReporting.setState({ isOpen: true, target: { target_type, target_id } });
}

export function closeReport(): void {
  useReporting.setState({ isOpen: false });
}
