import { useState } from 'react';
import { importReading } from '../services/onDemand';
import { type LongWork, useLongWork } from './useLongWork';

interface ImportSources {
  work: LongWork;
  isLibraryRefused: boolean;
  readFiles: () => void;
  readPhotos: () => void;
  readLibrary: () => void;
  readPasted: (text: string) => void;
}

export function useImportSources(): ImportSources {
  const work = useLongWork();
  const [isLibraryRefused, setIsLibraryRefused] = useState(false);
  return {
    work,
    isLibraryRefused,
    readFiles: () => work.run((progress) => importReading().readChosenFiles(progress)),
    readPhotos: () => work.run((progress) => importReading().readChosenPhotos(progress)),
    readLibrary: () =>
      work.run(async (progress) => setIsLibraryRefused(!(await importReading().readPhotoLibrary(progress)))),
    readPasted: (text) => work.run((progress) => importReading().readPasted(text, progress)),
  };
}
