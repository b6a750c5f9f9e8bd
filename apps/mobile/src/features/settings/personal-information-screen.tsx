import { Icon, type IconName, ListGroup, ListRow, Screen, StackHeader, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '../../shell';

interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

/** Summarizes docs/personal-data.md. Change the two together. */
const SECTIONS: { title: string; topics: Topic[] }[] = [
  {
    title: 'What is collected',
    topics: [
      {
        icon: 'account-outline',
        title: 'Your account',
        text: 'Your name, email, role and site, and when you last synced. Your password is never stored in readable form.',
      },
      {
        icon: 'clipboard-text-outline',
        title: 'Your work',
        text: 'Readings, notes, photos, logs and requests, with your name and the time. Also when and how you unlocked each node.',
      },
      {
        icon: 'server-network',
        title: 'Your connection',
        text: 'The server’s log has your phone’s network address and the time of each request.',
      },
      {
        icon: 'map-marker-off-outline',
        title: 'Nothing else',
        text: 'No GPS location, contacts, microphone or photo library. No analytics or advertising.',
      },
    ],
  },
  {
    title: 'Who sees it',
    topics: [
      {
        icon: 'account-group-outline',
        title: 'People at your site',
        text: 'Operators see your readings, runs, logs and requests, with their notes and photos. Supervisors also see changes and deletions, and can export records.',
      },
    ],
  },
  {
    title: 'Where it is kept',
    topics: [
      {
        icon: 'lock-outline',
        title: 'On your organisation’s server',
        text: 'It travels there encrypted, and stays until your organisation removes it.',
      },
      {
        icon: 'cellphone',
        title: 'On this phone',
        text: 'Your own work stays until 30 days after it was sent, with a copy of the site’s recent work. Signing out clears it all.',
      },
    ],
  },
];

export function PersonalInformationScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Personal information" onBack={goBack} />}>
      {SECTIONS.map((section) => (
        <ListGroup key={section.title} title={section.title}>
          {section.topics.map(({ icon, title, text }) => (
            <ListRow
              key={title}
              accessible
              tabIndex={0}
              title={title}
              subtitle={text}
              leading={
                <View className="self-start">
                  <Icon name={icon} color="primary" />
                </View>
              }
            />
          ))}
        </ListGroup>
      ))}
      <Text variant="secondary" className="px-1">
        To see, correct or remove what is held about you, ask your supervisor.
      </Text>
    </Screen>
  );
}
