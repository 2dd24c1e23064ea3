import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { Section } from './Section';

/** A card of ListRows with dividers between them, under an optional `title` and `description`. */
export function ListGroup({ title, description, children }) {
  const card = (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
  if (!title) return card;
  return (
    <Section title={title} description={description}>
      {card}
    </Section>
  );
}
