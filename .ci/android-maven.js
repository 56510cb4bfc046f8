// Gradle downloads these libraries, so their manifests are not in node_modules. This records what
// they and their own dependencies declare. A Maven group that is missing here fails the check.

const android = (...names) => names.map(name => `android.permission.${name}`);

const declaring = {
  'androidx.core': ['app.samesum.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION'],
  'androidx.work': android(
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK'
  ),
  'com.android.installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'
  ],
  'com.google.firebase': [
    ...android('ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'WAKE_LOCK'),
    'com.google.android.c2dm.permission.RECEIVE'
  ],
  'me.leolin': [
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'com.vivo.notification.permission.BADGE_ICON',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE'
  ]
};

const declaringNone = `
  androidx.annotation androidx.appcompat androidx.compose.foundation androidx.concurrent
  androidx.coordinatorlayout androidx.documentfile androidx.fragment androidx.lifecycle
  androidx.room androidx.swiperefreshlayout androidx.tracing androidx.transition
  com.facebook.fresco com.facebook.react com.google.android.material com.google.code.gson
  com.google.guava com.squareup.okhttp3 com.squareup.okio com.squareup.zstd commons-codec
  commons-io io.github.expo io.github.expo.kolibri io.github.expo.pika org.brotli org.greenrobot
  org.jetbrains.kotlin org.jetbrains.kotlinx org.lz4
`.match(/\S+/g);

module.exports = { ...Object.fromEntries(declaringNone.map(group => [group, []])), ...declaring };
