package onboarding

import (
	"encoding/json"
	"net/http"

	"hudur.app/server/internal/applink"
)

const applicationID = "app.hudur"

type jsonObject = map[string]any

func (h pageHandler) serveAppleAssociation(w http.ResponseWriter, r *http.Request) {
	var components []jsonObject
	for _, kind := range applink.Kinds {
		components = append(components, jsonObject{"/": "/" + kind + "/*"})
	}
	details := []jsonObject{{"appIDs": []string{h.AppleTeamID + "." + applicationID}, "components": components}}
	writeAssociation(w, r, h.AppleTeamID != "", jsonObject{"applinks": jsonObject{"details": details}})
}

func (h pageHandler) serveAndroidAssociation(w http.ResponseWriter, r *http.Request) {
	writeAssociation(w, r, len(h.AndroidFingerprints) > 0, []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target":   jsonObject{"namespace": "android_app", "package_name": applicationID, "sha256_cert_fingerprints": h.AndroidFingerprints},
	}})
}

func writeAssociation(w http.ResponseWriter, r *http.Request, isConfigured bool, association any) {
	if !isConfigured {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(association) // A write fails only when the client has disconnected.
}
