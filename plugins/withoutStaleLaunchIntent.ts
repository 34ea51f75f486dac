import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const KOTLIN_SOURCE = `\
    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN)
    }`;

/**
 * Android restores a killed activity with the intent that first launched it. Replacing that intent
 * keeps an old shortcut or link from starting Quick Reset again.
 */
const withoutStaleLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'stale-launch-intent',
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutStaleLaunchIntent;
