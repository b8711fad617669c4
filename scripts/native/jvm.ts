import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, delimiter, join } from 'node:path';

import { groupBy } from '@/utils/lists';

export interface SourceFile {
  path: string;
  source: string;
}

const DEBIAN_JUNIT = ['/usr/share/java/junit4.jar', '/usr/share/java/hamcrest.jar'];
const PLATFORM_IMPORT = /^import (android|androidx|expo|com|org\.json)\./m;

const packageOf = ({ source }: SourceFile) => /^package (\S+)/m.exec(source)?.[1] ?? '';
const isTest = ({ path }: SourceFile) => path.includes('/src/test/');

function run(command: string, args: string[]) {
  const { error, status } = spawnSync(command, args, { stdio: 'inherit' });
  if (error) throw new Error(`${command} was not found: put Kotlin 2 and a JDK on PATH.`);
  if (status !== 0) throw new Error(`${command} failed.`);
}

/** Compiles each Kotlin package that has tests, on a plain JVM, and runs them. */
export function testOnJvm(files: SourceFile[]) {
  const tested = [...groupBy(files, packageOf).values()]
    .filter((group) => group.some(isTest))
    .flat();
  const tied = tested.find(({ source }) => PLATFORM_IMPORT.test(source));
  if (tied) throw new Error(`${tied.path} is in a tested package, so it may not import Android.`);

  const junit = process.env.JUNIT_CLASSPATH?.split(delimiter) ?? DEBIAN_JUNIT;
  if (!junit.every(existsSync)) {
    throw new Error('JUnit 4 was not found: set JUNIT_CLASSPATH to its jar and Hamcrest’s.');
  }

  const tests = tested.filter(isTest);
  const resources = tests.map(({ path }) => path.replace(/(\/src\/test\/).*/, '$1resources'));
  const classes = tests.map((file) => `${packageOf(file)}.${basename(file.path, '.kt')}`);
  const folder = mkdtempSync(join(tmpdir(), 'emume-kotlin-'));
  const jar = join(folder, 'tests.jar');
  try {
    const paths = tested.map(({ path }) => path);
    run('kotlinc', [...paths, '-cp', junit.join(delimiter), '-include-runtime', '-d', jar]);
    const classpath = [jar, ...junit, ...resources].join(delimiter);
    run('java', ['-cp', classpath, 'org.junit.runner.JUnitCore', ...classes]);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
