import { onAppEvent } from '@/services/appEvents';
import { sweepFiles } from './fileKeeping';

export function startVisitPhotos(): void {
  void sweepFiles();
  onAppEvent('visitsChanged', () => void sweepFiles());
}
