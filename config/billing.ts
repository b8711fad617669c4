import { createPublicKey } from 'node:crypto';

/** Play Console's licensing key, which is public. A mistyped one would verify no purchase. */
export function playKeyOf(env: Record<string, string | undefined>): string | undefined {
  const key = env.EXPO_PUBLIC_PLAY_KEY?.replace(/\s/g, '');
  if (!key) return undefined;
  try {
    const der = { format: 'der', type: 'spki' } as const;
    return createPublicKey({ key: Buffer.from(key, 'base64'), ...der })
      .export(der)
      .toString('base64');
  } catch {
    throw new Error(
      'EXPO_PUBLIC_PLAY_KEY is not a public key. Copy the whole Base64 licensing key from Play Console.'
    );
  }
}
