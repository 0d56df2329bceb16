// First: Hermes has no crypto.getRandomValues, which ids and the storage key need.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { Config } from 'react-native-config';
import { name as appName } from './app.json';
import { createCrashReporter } from './src/native/crash-reporter';
import { parseProjectConfig } from './src/native/project-config';
import { registerBackgroundTasks } from './src/native/startup/background-tasks';
import { NativeRoot } from './src/native/startup/NativeRoot';
import { createRuntimeLoader } from './src/native/startup/runtime-loader';

const crashReporter = createCrashReporter();
const loadRuntime = createRuntimeLoader(
  parseProjectConfig(Config),
  crashReporter,
);

function Root() {
  return createElement(NativeRoot, { loadRuntime });
}

registerBackgroundTasks(loadRuntime, crashReporter);
AppRegistry.registerComponent(appName, () => Root);

// Tracking must not wait for a screen: iOS relaunches the app in the background.
void loadRuntime();
