import { useReducer } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import { colors } from "@/theme";

// Inline HTML needs every origin allowed, so the page is kept from going anywhere instead
const ANY_ORIGIN = ["*"];
const isOwnPage = ({ url }) => url === "about:blank";

/** Shows a self-contained HTML page. */
const PageView = ({ title, html }) => {
    // The system may end the page's process to free memory, which leaves the view blank
    const [life, revive] = useReducer((count) => count + 1, 0);
    return (
        <WebView
            key={life}
            onContentProcessDidTerminate={revive}
            onRenderProcessGone={revive}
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
};

const styles = StyleSheet.create({
    page: { backgroundColor: colors.night }
});

export default PageView;
