<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="196"
    android:viewportHeight="196">
    <group
        android:translateX="43"
        android:translateY="43">
        <path
            android:pathData="M1.5,55a53.5,53.5 0 1,0 107,0a53.5,53.5 0 1,0 -107,0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3" />
        <path
            android:fillColor="@color/brand"
            android:pathData="M9,55a46,46 0 1,0 92,0a46,46 0 1,0 -92,0z" />
        <path
            android:pathData="M32,72V42l19,22l28,-30M78,55v17"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
