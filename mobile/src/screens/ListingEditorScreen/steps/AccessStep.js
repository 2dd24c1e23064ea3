import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { Divider } from '../../../components/ui/Divider';
import { AccessFields } from '../components/AccessFields';
import { RuleFields } from '../components/RuleFields';

export function AccessStep({ editor }) {
  return (
    <>
      <ScreenIntro
        title="Your space, your rules"
        message="You also approve every renter yourself."
      />
      <AccessFields editor={editor} />
      <Divider />
      <RuleFields editor={editor} />
    </>
  );
}
