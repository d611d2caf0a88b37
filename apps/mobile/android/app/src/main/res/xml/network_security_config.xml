<network-security-config>
    <!-- This file cannot express address ranges, so the app itself limits http to private addresses. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <!-- As on iOS, a certificate authority that the user installed can sign a server's certificate. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
