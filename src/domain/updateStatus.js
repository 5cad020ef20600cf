export const UPDATE_STATUS = {
  idle: 'idle',
  checking: 'checking',
  downloading: 'downloading',
  upToDate: 'upToDate',
  updated: 'updated',
  failed: 'failed',
};

export const UPDATE_FAILURE = {
  network: 'network',
  invalidData: 'invalidData',
  unsupportedSchema: 'unsupportedSchema',
  storage: 'storage',
};
