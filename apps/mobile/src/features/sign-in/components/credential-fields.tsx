import { IconButton, TextField } from '@gaugewalk/ui';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import type { SignInState } from '../use-sign-in';

export function CredentialFields({ form }: { form: SignInState }): ReactNode {
  const { fields, fieldErrors, changeFields, submitForm } = form;
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <View className="gap-4">
      <TextField
        label="Server address"
        icon="lock-outline"
        placeholder="rounds.example.com"
        value={fields.serverAddress}
        error={fieldErrors.serverAddress}
        onChangeText={(serverAddress) => changeFields({ serverAddress })}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <TextField
        ref={emailRef}
        label="Email"
        value={fields.email}
        error={fieldErrors.email}
        onChangeText={(email) => changeFields({ email })}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        value={fields.password}
        error={fieldErrors.password}
        onChangeText={(password) => changeFields({ password })}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            color="muted-foreground"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </View>
  );
}
