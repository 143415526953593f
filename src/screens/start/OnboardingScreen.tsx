import { useState, type ReactElement } from 'react';
import { ActionButton } from '@/components/kit/ActionButton';
import { Page } from '@/components/kit/Page';
import { PictureBanner } from '@/components/kit/PictureBanner';
import { TextField } from '@/components/kit/TextField';
import { pictures } from '@/components/pictures';
import { Words } from '@/components/typography/Words';
import { keys } from '@/database/keys';
import { saveCoach } from '@/store/coach';
import { nameSchema } from '@/types/fields';
import { TrialTerms } from '../billing/TrialTerms';
import { PhotoField } from '../common/PhotoField';
import { useOnce } from '../common/useOnce';

export function OnboardingScreen(): ReactElement {
  const [name, setName] = useState('');
  const [photoUri, setPhotoUri] = useState<string>();
  const [tried, setTried] = useState(false);
  const checked = tried ? nameSchema.safeParse(name) : undefined;

  // The navigator leaves onboarding by itself once there is a coach.
  const start = useOnce(async () => {
    setTried(true);
    const { data } = nameSchema.safeParse(name);
    if (data) await saveCoach({ name: data, photoUri });
  });

  return (
    <Page bare footer={<ActionButton label="Start free trial" weight="main" grow onPress={start} />}>
      <PictureBanner picture={pictures.welcome} clear={150}>
        <Words as="hero" role="heading">
          Training, ready in seconds
        </Words>
        <Words>Pick age, head count and time. Every child plays, all session long.</Words>
      </PictureBanner>
      <TextField
        label="Your name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={start}
        error={checked?.error?.issues[0]?.message}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <PhotoField ownerKey={keys.coach} value={photoUri} onChange={setPhotoUri} />
      <TrialTerms />
    </Page>
  );
}
