import { type IconName, IconTile, Text, type Tone } from '@gaugewalk/ui';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface HandoverRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** A reading, shown in red beside the title. */
  value?: string;
  details: (string | undefined)[];
  /** The operator's note or reason. */
  comment?: string | null;
  href: Href;
}

export function HandoverRow(props: HandoverRowProps): ReactNode {
  const { icon, tone, title, value, details, comment, href } = props;
  return (
    <Pressable
      role="button"
      className="flex-row items-start gap-3 px-4 py-3 active:bg-muted"
      onPress={() => router.navigate(href)}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="heading" color="danger" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {details.filter(Boolean).map((detail) => (
          <Text key={detail} variant="secondary">
            {detail}
          </Text>
        ))}
        {comment ? (
          <Text numberOfLines={4} className="pt-1">
            {`“${comment}”`}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
