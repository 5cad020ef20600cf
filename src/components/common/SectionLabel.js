import AppText from './AppText';

const SectionLabel = ({ color = 'textSecondary', ...textProps }) => (
  <AppText variant="section" role="heading" color={color} {...textProps} />
);

export default SectionLabel;
