import type { SignInCode } from '@coilpad/contracts';
import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, Notice, SheetBody, showSheet, Text } from '../../../components';
import { describeError, getServices } from '../../../services';
import { fonts, maxFontScale, radius, space, themedStyles, useTheme } from '../../../theme';
import { signIn } from '../account';

const TITLE = 'Connect to GitHub';

interface ConnectSheetProps {
  signal: AbortSignal;
  close(isConnected?: true): void;
}

async function openApproval({ code, address }: SignInCode): Promise<void> {
  const { device } = getServices();
  await device.copyText(code);
  await device.openLink(address);
}

function ConnectSheet({ signal, close }: ConnectSheetProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [code, setCode] = useState<SignInCode | null>(null);
  const { mutate, error } = useMutation({
    mutationFn: () => signIn(setCode, signal),
    onSuccess: () => close(true),
    onError: () => setCode(null),
  });
  useEffect(() => mutate(), [mutate]);

  return (
    <SheetBody
      title={TITLE}
      icon={KeyRound}
      message={error ? undefined : 'Enter this code on GitHub, here or on any other device.'}
      footer={
        <>
          {error ? (
            <Button label="Try again" onPress={() => mutate()} />
          ) : (
            <Button
              label="Copy code and open GitHub"
              icon={ExternalLink}
              disabled={!code}
              onPress={() => code && openApproval(code)}
            />
          )}
          <Button label="Cancel" variant="plain" onPress={() => close()} />
        </>
      }
    >
      {error ? (
        <Notice tone="error" message={describeError(error)} />
      ) : (
        <View style={styles.card}>
          <Text
            selectable
            variant="title"
            maxFontSizeMultiplier={maxFontScale.bar}
            style={styles.code}
          >
            {code?.code ?? '····-····'}
          </Text>
          <Text selectable variant="mono" tone="supporting">
            {code?.address ?? ' '}
          </Text>
          <View style={styles.waiting}>
            <ActivityIndicator aria-hidden color={colors.detail} />
            <Text accessibilityLiveRegion="polite" variant="detail" tone="detail">
              {code ? 'Waiting for your approval' : 'Asking GitHub for a code'}
            </Text>
          </View>
        </View>
      )}
    </SheetBody>
  );
}

/** Takes the user through the sign-in, and resolves to whether it was completed. */
export async function connectAccount(): Promise<boolean> {
  const attempt = new AbortController();
  const isConnected = await showSheet<true>(
    (close) => <ConnectSheet signal={attempt.signal} close={close} />,
    { label: TITLE },
  );
  attempt.abort();
  return isConnected === true;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.group,
    backgroundColor: colors.code,
  },
  code: { fontFamily: fonts.monoBold, letterSpacing: 3 },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
}));
