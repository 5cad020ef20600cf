import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBundle } from '../../pipeline/bundle.js';
import { createSourceFiles, createTableFiles } from '../factories/gameSources.js';

const temporaryDirectories = [];

afterEach(() => temporaryDirectories.splice(0).forEach((directory) => rmSync(directory, { recursive: true })));

/** A string stays as it is, `undefined` omits the file, and any other content becomes JSON. */
export const serializeFiles = (files) =>
  Object.fromEntries(
    Object.entries(files)
      .filter(([, content]) => content !== undefined)
      .map(([filePath, content]) => [filePath, typeof content === 'string' ? content : JSON.stringify(content)]),
  );

/** Returns a directory that holds `files` until the test ends. */
export const createTemporaryDirectory = (files = {}) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'snappick test-'));
  temporaryDirectories.push(directory);
  for (const [relativePath, text] of Object.entries(serializeFiles(files))) {
    mkdirSync(path.join(directory, path.dirname(relativePath)), { recursive: true });
    writeFileSync(path.join(directory, relativePath), text);
  }
  return directory;
};

export const readFiles = (directory) =>
  Object.fromEntries(
    readdirSync(directory, { recursive: true })
      .filter((filePath) => statSync(path.join(directory, filePath)).isFile())
      .map((filePath) => [filePath.replaceAll(path.sep, '/'), readFileSync(path.join(directory, filePath), 'utf8')]),
  );

export const runScript = (scriptPath, scriptArguments) =>
  new Promise((resolve) => {
    execFile(process.execPath, [scriptPath, ...scriptArguments], (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Builds the sample patch with some `sources` and `tables` replaced. */
export const buildSampleBundle = ({ sources, tables } = {}) => {
  const warnings = [];
  const bundle = buildBundle({
    sourceDirectory: createTemporaryDirectory(createSourceFiles(sources)),
    tableDirectory: createTemporaryDirectory(createTableFiles(tables)),
    reportWarning: (message) => warnings.push(message),
  });
  return { bundle, warnings };
};
