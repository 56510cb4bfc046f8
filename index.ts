// First, so that notification actions find the store when the system starts the app with no screen.
import './src/appStore';
import 'expo-router/entry';
