<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M3,35 h3 M8,35 h3 M13,35 h3 M18,35 h3 M23,35 h3 M28,35 h3 M33,35 h3 M38,35 h3 M43,35 h3 M48,35 h3 M53,35 h3 M58,35 h3 M63,35 h3 M68,35 h3 M73,35 h3 M78,35 h3 M83,35 h3 M88,35 h3 M93,35 h3 M98,35 h3 M103,35 h3 M3,58 h3 M8,58 h3 M13,58 h3 M18,58 h3 M23,58 h3 M28,58 h3 M33,58 h3 M38,58 h3 M43,58 h3 M48,58 h3 M53,58 h3 M58,58 h3 M63,58 h3 M68,58 h3 M73,58 h3 M78,58 h3 M83,58 h3 M88,58 h3 M93,58 h3 M98,58 h3 M103,58 h3"
        android:strokeColor="#F0B757"
        android:strokeWidth="1" />
    <path
        android:pathData="M27,47 L33,47 L37,42 L42,50 L46,45 L50,47 L55,74 L61,52 L66,43 L71,49 L75,46 L81,46"
        android:strokeColor="#E9EEE6"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
</vector>
