<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="196"
    android:viewportHeight="196">
    <group
        android:translateX="43"
        android:translateY="43">
        <path
            android:pathData="M9,55a46,46 0 1,0 92,0a46,46 0 1,0 -92,0z"
            android:strokeColor="#000000"
            android:strokeWidth="5" />
        <path
            android:pathData="M32,72V42l19,22l28,-30M78,55v17"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
