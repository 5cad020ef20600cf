/** Returns the later of two mutations if it failed, so that a retry never repeats an abandoned action. */
export const findFailedMutation = (firstMutation, secondMutation) => {
  const latestMutation = firstMutation.submittedAt > secondMutation.submittedAt ? firstMutation : secondMutation;
  return latestMutation.isError ? latestMutation : null;
};
