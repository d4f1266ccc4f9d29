import { Card, cardStyles, Section } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Category } from '@/db/categories';

import { CategoryRow } from './category-row';

export function CategorySettings({ categories }: { categories: Category[] }) {
  return (
    <Section title="Categories">
      <Card>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
        {categories.length === 0 && (
          <Text color="secondary" style={cardStyles.paragraph}>
            No categories yet. Type one when you add or edit a project.
          </Text>
        )}
      </Card>
    </Section>
  );
}
