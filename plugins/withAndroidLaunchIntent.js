// Android passes a task's first intent again when it recreates the activity, such as from Recents.
// JavaScript cannot tell that from a second tap on the same link, so the activity drops the link.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.data = null
    }`;

function dropReplayedLink(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: KOTLIN_SOURCE,
    tag: 'keyrack-launch-intent',
    anchor: /super\.onCreate\(/,
    offset: 0,
    comment: '    //',
  }).contents;
  return config;
}

module.exports = function withAndroidLaunchIntent(config) {
  return withMainActivity(config, dropReplayedLink);
};
