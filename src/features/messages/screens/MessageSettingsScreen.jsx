import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconTile,
  ListRow,
  QueryContent,
  ScreenScrollView,
  SettingsGroup,
  Skeleton,
  SkeletonCard,
  Text,
} from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useMessageSettingsQuery, useTemplatesQuery } from '../../../queries/messages';
import { PropertyScreen } from '../../../session/PropertyScreen';
import { AutomaticMailRow } from '../components/AutomaticMailRow';
import { TEMPLATE_ICONS } from '../messageKinds';

export function MessageSettingsScreen() {
  const { t } = useTranslation();
  const settingsQuery = useMessageSettingsQuery();
  const refreshControl = useRefreshControl(settingsQuery.refetch);
  const skeleton = (
    <Skeleton>
      <SkeletonCard rowCount={2} />
      <SkeletonCard rowCount={6} />
    </Skeleton>
  );

  return (
    <PropertyScreen
      title={t('messages.settings.title')}
      dataUpdatedAt={settingsQuery.dataUpdatedAt}
    >
      <QueryContent query={settingsQuery} skeleton={skeleton}>
        {(settings) => (
          <ScreenScrollView refreshControl={refreshControl}>
            {settings.replyAddress ? <MailGroup settings={settings} /> : <MailSetupCard />}
            <TemplateGroup />
            <SettingsGroup title={t('messages.automatic.title')}>
              {settings.automaticMails.map((automaticMail) => (
                <AutomaticMailRow
                  key={automaticMail.kind}
                  automaticMail={automaticMail}
                  canEnable={settings.replyAddress !== null}
                />
              ))}
            </SettingsGroup>
            <Text variant="secondary" color="textSecondary">
              {t(`messages.automatic.${settings.replyAddress ? 'rules' : 'needsAddress'}`)}
            </Text>
          </ScreenScrollView>
        )}
      </QueryContent>
    </PropertyScreen>
  );
}

function MailSetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('messages.settings.mail')}>
      <Text color="textSecondary">{t('messages.settings.setUpHint')}</Text>
      <Button
        label={t('messages.mail.setUp')}
        icon="email-check-outline"
        requiresConnection
        onPress={() => navigation.navigate('ReplyAddress')}
      />
    </Card>
  );
}

function MailGroup({ settings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replyAddress, mailCountToday, dailyQuota } = settings;
  return (
    <SettingsGroup title={t('messages.settings.mail')}>
      <ListRow
        leading={<IconTile icon="email-check-outline" />}
        title={t('messages.replyAddress.title')}
        subtitle={replyAddress}
        isSubtitleSingleLine
        onPress={() => navigation.navigate('ReplyAddress')}
      />
      <ListRow
        leading={
          <IconTile icon="send-outline" tint={mailCountToday < dailyQuota ? 'blue' : 'red'} />
        }
        title={t('messages.settings.sentToday')}
        value={t('messages.settings.quota', { mailCountToday, dailyQuota })}
      />
    </SettingsGroup>
  );
}

function TemplateGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: templates } = useTemplatesQuery();

  function describeTemplate(kind) {
    const editedLanguages = (templates?.items ?? [])
      .filter((template) => template.kind === kind && template.version > 0)
      .map(({ language }) => t(`guestLanguages.${language}`));
    return editedLanguages.length > 0
      ? t('messages.templates.edited', { languages: editedLanguages.join(', ') })
      : t(`messages.templates.hints.${kind}`);
  }

  return (
    <SettingsGroup title={t('messages.templates.title')}>
      {Object.entries(TEMPLATE_ICONS).map(([kind, icon]) => (
        <ListRow
          key={kind}
          leading={<IconTile icon={icon} />}
          title={t(`messages.kinds.${kind}`)}
          subtitle={describeTemplate(kind)}
          onPress={() => navigation.navigate('MessageTemplate', { kind })}
        />
      ))}
    </SettingsGroup>
  );
}
