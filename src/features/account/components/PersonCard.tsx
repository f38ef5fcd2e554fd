import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { formatEmail } from '../formatEmail';

interface PersonCardProps {
  person: { name: string; email: string };
  children: ReactNode;
}

export function PersonCard({ person, children }: PersonCardProps): ReactNode {
  return (
    <Card className="items-center gap-3 py-5">
      <Avatar name={person.name} size="large" />
      <View className="self-stretch">
        <Text variant="heading" className="text-center">
          {person.name}
        </Text>
        <Text variant="secondary" color="text-muted" className="text-center">
          {formatEmail(person.email)}
        </Text>
      </View>
      {children}
    </Card>
  );
}
