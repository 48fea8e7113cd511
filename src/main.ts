import { createNativeDependencies } from './composition/create-native-dependencies';
import { registerApp } from './composition/register-app';

void registerApp(createNativeDependencies());
