import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { compileFunction } from 'node:vm';
import { loadLiteRt } from '@litertjs/core';
import { compileLiteRtModel } from '../../dev/services/compileLiteRtModel';
import type { RunModel } from '../../src/data/identification/pipeline/model';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const WASM_DIRECTORY = resolve(PROJECT_DIRECTORY, 'node_modules/@litertjs/core/wasm');
const MODEL_PATH = resolve(PROJECT_DIRECTORY, 'assets/models/tick-genus.tflite');

let initialization: Promise<unknown> | undefined;

/** LiteRT.js targets browsers; its loader needs the Web Worker globals `self` and `importScripts`. */
function initializeLiteRt(): Promise<unknown> {
  const globals = globalThis as Record<string, unknown>;
  globals.self ??= globalThis;
  globals.importScripts = (scriptPath: string): void => {
    // The Emscripten loader is CommonJS inside an ES module package, so require() cannot load it.
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    const loadScript = compileFunction(source, ['require', '__dirname', '__filename']);
    globals.ModuleFactory = loadScript(createRequire(scriptPath), WASM_DIRECTORY, scriptPath);
  };
  return loadLiteRt(WASM_DIRECTORY).finally(() => delete globals.importScripts);
}

/** Loads a TFLite model in Node, by default the one that the app ships. */
export async function loadModel(modelPath = MODEL_PATH): Promise<RunModel> {
  initialization ??= initializeLiteRt();
  await initialization;
  return compileLiteRtModel(new Uint8Array(readFileSync(modelPath)));
}
