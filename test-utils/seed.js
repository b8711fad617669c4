require('fast-check').configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20240408) });
