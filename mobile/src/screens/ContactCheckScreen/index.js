import { useState } from 'react';
import { useContactForm } from '../../hooks/useContactForm';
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
  const contactForm = useContactForm(channel);
  const [destination, setDestination] = useState(null);

  if (!destination) {
    return <DestinationStep contactForm={contactForm} onCodeSent={setDestination} />;
  }
  return (
    <CodeStep channel={channel} destination={destination} onEdit={() => setDestination(null)} />
  );
}
