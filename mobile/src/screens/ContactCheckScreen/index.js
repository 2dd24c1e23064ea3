import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CodeStep } from './components/CodeStep';
import { DestinationStep } from './components/DestinationStep';

export function PhoneCheckScreen() {
  return <ContactCheck channel="phone" />;
}

export function EmailCheckScreen() {
  return <ContactCheck channel="email" />;
}

/** Adds or changes a contact. The form lives here, so that its text survives the code step. */
function ContactCheck({ channel }) {
  const form = useForm({ mode: 'onTouched', defaultValues: { [channel]: '' } });
  const [destination, setDestination] = useState(null);

  if (!destination) {
    return <DestinationStep channel={channel} form={form} onCodeSent={setDestination} />;
  }
  return (
    <CodeStep channel={channel} destination={destination} onEdit={() => setDestination(null)} />
  );
}
