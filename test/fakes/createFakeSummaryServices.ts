export function createFakeSummaryServices() {
  return {
    sharing: {
      openShareSheet: jest.fn(async () => {}),
      removeTemporaryFiles: jest.fn(async () => {}),
    },
  };
}
