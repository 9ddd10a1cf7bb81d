import 'expo-router/entry';
// The system may start the app for this task alone, with no screen.
import './services/backgroundTask';
