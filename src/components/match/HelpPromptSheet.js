import AugmentIconRow from '../artwork/AugmentIconRow';
import BottomSheet from '../common/BottomSheet';
import Button from '../common/Button';
import SaveErrorBanner from '../common/SaveErrorBanner';
import SplitRow from '../common/SplitRow';

/** `saveAnswer` is a mutation that takes 'yes' or 'no'. */
const HelpPromptSheet = ({ isVisible, topAugmentIds, saveAnswer, onDismiss }) => (
  <BottomSheet
    isVisible={isVisible}
    illustration={<AugmentIconRow augmentIds={topAugmentIds} />}
    title="Did the top pick help?"
    message="We only ask this once."
    onDismiss={onDismiss}
  >
    <SaveErrorBanner mutation={saveAnswer} />
    <SplitRow>
      <Button variant="outline" label="No" onPress={() => saveAnswer.mutate('no')} />
      <Button label="Yes" onPress={() => saveAnswer.mutate('yes')} />
    </SplitRow>
  </BottomSheet>
);

export default HelpPromptSheet;
