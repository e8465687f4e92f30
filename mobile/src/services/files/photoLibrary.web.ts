// A browser has no photo library, and hands over picked files as they are.

export const askForPhotoPositions = async (): Promise<void> => undefined;

export const scanPhotoLibrary = async (): Promise<undefined> => undefined;

export const libraryFileOf = async (): Promise<undefined> => undefined;
