import { number } from 'yup';

const DEFAULT_PORT = 8787;
const MAX_PORT = 65_535;

const createIntegerSchema = (variableName) =>
  number()
    .label(variableName)
    .typeError(({ originalValue }) => `${variableName} must be a number, received "${originalValue}"`)
    .integer()
    .min(0);

/** An unset or empty variable takes its default. Throws a ValidationError that names an invalid variable. */
export const parseConfig = ({ PORT, TRUSTED_PROXY_COUNT }) => ({
  port: createIntegerSchema('PORT')
    .max(MAX_PORT)
    .validateSync(PORT || DEFAULT_PORT),
  trustedProxyCount: createIntegerSchema('TRUSTED_PROXY_COUNT').validateSync(TRUSTED_PROXY_COUNT || 0),
});
