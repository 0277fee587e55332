import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { colors } from "@/theme";

// Inline HTML needs every origin allowed, so the page is kept from going anywhere instead
const ANY_ORIGIN = ["*"];
const isOwnPage = ({ url }) => url === "about:blank";

/** Shows a self-contained HTML page. */
const PageView = ({ title, html }) => (
    <WebView
        testID="page-view"
        aria-label={title}
        source={{ html }}
        originWhitelist={ANY_ORIGIN}
        onShouldStartLoadWithRequest={isOwnPage}
        scrollEnabled={false}
        nestedScrollEnabled
        style={styles.page}
    />
);

const styles = StyleSheet.create({
    page: { backgroundColor: colors.night }
});

export default PageView;
