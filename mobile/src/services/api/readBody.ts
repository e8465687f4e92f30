function isWholeJpeg(bytes: Uint8Array, headers: Headers): boolean {
  const length = headers.get('content-encoding') ? null : headers.get('content-length');
  if (length !== null) return bytes.length === Number(length);
  return bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;
}

/**
 * A reply's JSON or JPEG, and undefined for anything else. It throws for a body that was cut off, which Expo's
 * fetch on Android hands over as complete.
 */
export async function readBody(response: Response): Promise<unknown> {
  const type = response.headers.get('content-type');
  if (type === 'image/jpeg') {
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!isWholeJpeg(bytes, response.headers)) throw new Error('The photo was cut off');
    return bytes;
  }
  const text = await response.text();
  return type?.startsWith('application/json') && response.status !== 204 ? JSON.parse(text) : undefined;
}
