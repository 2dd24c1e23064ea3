import { launchUrl } from '../../../components/account/launchUrl';
import { Card } from '../../../components/ui/Card';
import { IconList } from '../../../components/ui/IconList';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { BulletList, StepList } from './lists';
import { PlansTable, Table } from './tables';

export function ArticleSection({ section }) {
  const { heading, paragraphs, showsPlans, table, points, steps, bullets, links, footnote } =
    section;
  return (
    <Section title={heading}>
      {paragraphs?.map((paragraph) => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
      {showsPlans && <PlansTable />}
      {table && <Table {...table} />}
      {points && (
        <Card>
          <IconList items={points} />
        </Card>
      )}
      {steps && <StepList steps={steps} />}
      {bullets && <BulletList bullets={bullets} />}
      {links && (
        <ListGroup>
          {links.map(({ label, url }) => (
            <ListRow
              key={url}
              role="link"
              icon="open-outline"
              title={label}
              onPress={() => launchUrl(url)}
            />
          ))}
        </ListGroup>
      )}
      {footnote && (
        <Text variant="small" tone="quiet">
          {footnote}
        </Text>
      )}
    </Section>
  );
}
