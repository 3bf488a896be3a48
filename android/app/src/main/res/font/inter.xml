<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/inter_light" app:fontStyle="normal" app:fontWeight="300" />
    <font app:font="@font/inter_regular" app:fontStyle="normal" app:fontWeight="400" />
    <font app:font="@font/inter_semibold" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/inter_bold" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/inter_black" app:fontStyle="normal" app:fontWeight="900" />
</font-family>
