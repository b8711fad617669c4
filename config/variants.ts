const VARIANTS = {
  development: {
    name: 'Emume Dev',
    appId: 'app.emume.dev',
    scheme: 'emume-dev',
    allowsCleartext: true,
  },
  preview: {
    name: 'Emume Preview',
    appId: 'app.emume.preview',
    scheme: 'emume-preview',
    allowsCleartext: true,
  },
  production: { name: 'Emume', appId: 'app.emume', scheme: 'emume', allowsCleartext: false },
};

export type Variant = ReturnType<typeof variantOf>;

/** What a build is called and where it points, from `APP_ENV` and the `EXPO_PUBLIC_` settings. */
export function variantOf(env: Record<string, string | undefined>) {
  const { APP_ENV: key = 'development', EXPO_PUBLIC_API_URL: apiUrl } = env;
  if (!Object.hasOwn(VARIANTS, key)) {
    throw new Error(`APP_ENV is "${key}". Use one of: ${Object.keys(VARIANTS).join(', ')}.`);
  }
  if (key === 'production' && !(apiUrl?.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      'A production build needs EXPO_PUBLIC_API_URL, the https:// address of the server.'
    );
  }
  return {
    ...VARIANTS[key as keyof typeof VARIANTS],
    apiUrl,
    supportEmail: env.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
