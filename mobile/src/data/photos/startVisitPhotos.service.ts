import { onAppEvent } from '@/services/appEvents';
import { sweepFiles } from './fileKeeping';

export function startVisitPhotos(): void {
  void sweepFiles();
  onAppEvent('diaryChanged', () => void sweepFiles());
}
