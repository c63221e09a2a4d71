// Package services constructs the service of every feature.
package services

import (
	"headland/internal/account"
	"headland/internal/api"
	"headland/internal/auth"
	"headland/internal/chat"
	"headland/internal/config"
	"headland/internal/farm"
	"headland/internal/feature"
	"headland/internal/friend"
	"headland/internal/location"
	"headland/internal/machine"
	"headland/internal/mail"
	"headland/internal/passkey"
	"headland/internal/photo"
	"headland/internal/placemark"
	"headland/internal/push"
	"headland/internal/task"
	"headland/internal/track"
)

// Set holds one service per feature.
type Set struct {
	Account   *account.Service
	Auth      *auth.Service
	Chat      *chat.Service
	Farm      *farm.Service
	Friend    *friend.Service
	Location  *location.Service
	Machine   *machine.Service
	Passkey   *passkey.Service
	Photo     *photo.Service
	Placemark *placemark.Service
	Push      *push.Service
	Task      *task.Service
	Track     *track.Service
}

// NewSet constructs the services, which register their jobs. A nil pushSender selects the production sender.
func NewSet(
	cfg config.Config, dependencies feature.Dependencies, mailSender mail.Sender, pushSender push.Sender,
) (Set, error) {
	pushService := push.NewService(dependencies, pushSender)
	set := Set{
		Account:   account.NewService(dependencies),
		Auth:      auth.NewService(dependencies, mailSender),
		Chat:      chat.NewService(dependencies, pushService),
		Farm:      farm.NewService(dependencies),
		Friend:    friend.NewService(dependencies, pushService),
		Location:  location.NewService(dependencies),
		Machine:   machine.NewService(dependencies),
		Placemark: placemark.NewService(dependencies),
		Push:      pushService,
		Task:      task.NewService(dependencies, pushService),
		Track:     track.NewService(dependencies),
	}
	var err error
	if set.Passkey, err = passkey.NewService(dependencies, cfg); err != nil {
		return Set{}, err
	}
	photoOwners := photo.Owners{
		api.PhotoOwnerTypeTask:      set.Task,
		api.PhotoOwnerTypePlacemark: set.Placemark,
		api.PhotoOwnerTypeMessage:   set.Chat,
	}
	set.Photo, err = photo.NewService(dependencies, cfg.PhotoDirectory, photoOwners)
	return set, err
}
