package router_test

import "hudur.app/server/internal/api"

var officeAccessCases = map[string]accessCase{
	"getOfficeSummary": {officePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/office/summary"}
	}},
	"updateMasjid": {officePolicy, func(f accessFixture) accessRequest {
		return accessRequest{owner: f.Admin, path: "/office/masjid", body: api.MasjidSettings{Name: "Masjid Quba", Timezone: "Europe/Oslo"}}
	}},
}
