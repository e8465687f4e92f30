export function startVisitPhotos(): void {}
