import { createStyleHook } from '../../theme/createStyleHook';
import { Checkbox } from '../form/Checkbox';
import { ListGroup } from '../ui/ListGroup';
import { LegalLinks } from './LegalLinks';

/** The checkbox that accepts the terms, with links to read them. */
export function TermsAgreement({ value, onChange }) {
  const styles = useStyles();
  return (
    <ListGroup>
      <Checkbox
        label="I accept the terms of service and the privacy policy"
        value={value}
        onChange={onChange}
        style={styles.checkbox}
      />
      <LegalLinks />
    </ListGroup>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  checkbox: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
}));
