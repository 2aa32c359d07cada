import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInParamList = { Welcome: undefined; Email: undefined; Code: { email: string } };

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<SignInParamList, Name>;
