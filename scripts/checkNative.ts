// The checks of the phone app that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies} from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
};

const PROJECT_DIRECTORY = path.dirname(__dirname);
const EXCLUDED_DIRECTORIES = ['dev', 'web', 'admin', 'test'];

const RELEASE_SETTINGS = {
  API_BASE_URL: 'https://api.example.org',
  WEBSITE_URL: 'https://www.example.org',
};

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function getPackagePath(packageName: string, relativePath = ''): string {
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    packageName,
    relativePath,
  );
}

/** Returns the standard output. On a non-zero exit code it throws an error that holds the standard error. */
function runProgram(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...RELEASE_SETTINGS},
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const optionArgs = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runProgram(process.execPath, [
    getPackagePath('react-native', 'cli.js'),
    command,
    ...optionArgs,
  ]);
}

function checkAutolinking(libraryNames: string[]) {
  const config: AutolinkingConfig = JSON.parse(runReactNative('config'));
  for (const platform of PLATFORMS) {
    const unlinkedNames = libraryNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    assert(
      unlinkedNames.length === 0,
      `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`,
    );
  }
  console.info(
    `Autolinking: ${libraryNames.length} libraries on both platforms`,
  );
}

/** Undefined for a library that has no spec or ships its generated code. */
function getCodegenSpecName(libraryName: string): string | undefined {
  const {codegenConfig} = JSON.parse(
    readFileSync(getPackagePath(libraryName, 'package.json'), 'utf8'),
  );
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

function checkCodegen(
  libraryNames: string[],
  platform: Platform,
  outputDirectory: string,
) {
  const outputPath = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative('codegen', {platform, outputPath});

  const generatedPaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });
  const specNames = libraryNames.flatMap(
    name => getCodegenSpecName(name) ?? [],
  );
  const missingNames = specNames.filter(
    name => !generatedPaths.some(generatedPath => generatedPath.includes(name)),
  );
  assert(
    missingNames.length === 0,
    `Codegen for ${platform} omits ${missingNames.join(', ')}`,
  );
  console.info(`Codegen for ${platform}: ${specNames.length} specs`);
}

function checkBundleSources(platform: Platform, sourceMapPath: string) {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
  assert(
    sourcePaths.includes('index.js'),
    `The source map of the ${platform} bundle does not list index.js`,
  );
  const excludedPaths = sourcePaths.filter(sourcePath =>
    EXCLUDED_DIRECTORIES.some(directory =>
      sourcePath.startsWith(directory + path.sep),
    ),
  );
  assert(
    excludedPaths.length === 0,
    `The ${platform} bundle must not include ${excludedPaths.join(', ')}`,
  );
}

function checkBundle(platform: Platform, outputDirectory: string) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(outputDirectory, `assets-${platform}`),
  });

  checkBundleSources(platform, sourceMapPath);
  const bundle = readFileSync(bundlePath, 'utf8');
  for (const [name, value] of Object.entries(RELEASE_SETTINGS)) {
    assert(
      bundle.includes(value),
      `The ${platform} bundle does not include ${name} (${value})`,
    );
  }

  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  assert(
    compilerPath,
    `hermes-compiler has no executable for platform ${process.platform}`,
  );
  runProgram(getPackagePath('hermes-compiler', compilerPath), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.info(
    `Release bundle for ${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

const nativeLibraryNames = Object.keys(dependencies).filter(name =>
  existsSync(getPackagePath(name, 'android/src')),
);
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'check-native-'));
try {
  checkAutolinking(nativeLibraryNames);
  for (const platform of PLATFORMS) {
    checkCodegen(nativeLibraryNames, platform, temporaryDirectory);
    checkBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, {recursive: true});
}
