import { BUNDLE_SCHEMA_VERSION } from '../domain/bundleFormat.js';
import { createGameDataIndex } from '../domain/gameDataIndex.js';
import { UPDATE_FAILURE } from '../domain/updateStatus.js';
import { UpdateError } from './updateError.js';

/** Returns the game data index. It runs on every launch, so validating each record is left to the pipeline. */
export const parseBundle = (bundleText) => {
  const bundle = JSON.parse(bundleText);
  if (bundle.schemaVersion !== BUNDLE_SCHEMA_VERSION) {
    throw new UpdateError(
      UPDATE_FAILURE.unsupportedSchema,
      `Unsupported bundle schemaVersion: expected ${BUNDLE_SCHEMA_VERSION}, received ${bundle.schemaVersion}`,
    );
  }
  return createGameDataIndex(bundle);
};
